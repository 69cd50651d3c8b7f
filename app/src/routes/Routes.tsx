import { setHomeRegion, type User } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Header } from '../components/Header';
import { Loadable } from '../components/Loadable';
import { Screen } from '../components/Screen';
import { useSession } from '../features/session';
import { t } from '../i18n';
import { WithNotifications } from '../screens/common/notifications/WithNotifications';
import { CodeScreen } from '../screens/common/sign-in/CodeScreen';
import { ProfileSetupScreen } from '../screens/common/sign-in/ProfileSetupScreen';
import { RoleScreen } from '../screens/common/sign-in/RoleScreen';
import { WelcomeScreen } from '../screens/common/sign-in/WelcomeScreen';
import { useMeQuery, useOperatorQuery } from '../store/endpoints/account';
import { CustomerRoutes } from './CustomerRoutes';
import { DriverRoutes } from './DriverRoutes';
import { HEADERLESS, Stack } from './navigators';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

const SIGN_IN = (
  <Stack.Navigator screenOptions={HEADERLESS}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </Stack.Navigator>
);

const SET_UP = (
  <Stack.Navigator screenOptions={HEADERLESS}>
    <Stack.Screen name="Role" component={RoleScreen} />
    <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
  </Stack.Navigator>
);

const HOMES: Partial<Record<NonNullable<User['role']>, ReactNode>> = {
  customer: <CustomerRoutes />,
  driver: <DriverRoutes />,
};

function SignedIn(): ReactNode {
  const me = useMeQuery();
  const home = me.data?.role && HOMES[me.data.role];
  if (home) return <WithNotifications>{home}</WithNotifications>;
  if (me.data) return SET_UP;
  return (
    <Screen fill header={<Header title={t('signIn.name')} />}>
      <Loadable fill query={me}>
        {() => null}
      </Loadable>
    </Screen>
  );
}

export function Routes(): ReactNode {
  const { signedIn } = useSession();
  const region = useOperatorQuery().data?.phoneRegion;
  useEffect(() => {
    if (region) setHomeRegion(region);
  }, [region]);

  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      {signedIn ? <SignedIn /> : SIGN_IN}
    </NavigationContainer>
  );
}
