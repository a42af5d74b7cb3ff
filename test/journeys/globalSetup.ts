import { exportPreview } from '../support/expo';

export default async function buildPreview() {
  await exportPreview();
}
