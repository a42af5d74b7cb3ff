import type { FallbackProps } from 'react-error-boundary';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/ui/Button';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <AuthLayout
      title="Something went wrong"
      description="Everything you saved is still on this phone, and it will sync as usual."
    >
      <Button label="Back to Lotline" onPress={resetErrorBoundary} />
    </AuthLayout>
  );
}
