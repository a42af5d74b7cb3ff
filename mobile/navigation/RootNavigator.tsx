import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { colors } from '@/constants/theme';
import { ServicesContext } from '@/context/AppContext';
import { QueryProvider } from '@/context/QueryProvider';
import { useSessionState } from '@/hooks/useAuth';
import { AuthNavigator } from './AuthNavigator';
import { MemberNavigator } from './MemberNavigator';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export function RootNavigator() {
  const state = useSessionState();
  if (state.status === 'loading') return null;
  return (
    // The key discards the previous session's screens and cached responses.
    <QueryProvider key={state.status}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        {state.status === 'signedIn' ? (
          <ServicesContext value={state.services}>
            <MemberNavigator />
          </ServicesContext>
        ) : (
          <AuthNavigator hasSession={state.status === 'noCompany'} />
        )}
      </NavigationContainer>
    </QueryProvider>
  );
}
