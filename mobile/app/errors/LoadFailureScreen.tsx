import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/AppContext';

export function LoadFailureScreen() {
  const { engine } = useServices();
  return (
    <AuthLayout
      title="Can’t open your saved work"
      description="This phone’s storage didn’t respond. Nothing has been erased. Try again, or restart the phone. Don’t reinstall Lotline: that would erase unsent work."
    >
      <Button label="Try again" onPress={() => engine.startLoading()} />
    </AuthLayout>
  );
}
