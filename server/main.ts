import { createSmtpMailer } from './mail/mailer';
import { runCommand, waitForStopSignal } from './runCommand';
import { readSettings, settingsSchema } from './settings';
import { startServer } from './startServer';

runCommand(async () => {
  const settings = readSettings(settingsSchema, process.env);
  const server = await startServer(
    settings,
    createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  );
  await waitForStopSignal();
  await server.stopServer();
});
