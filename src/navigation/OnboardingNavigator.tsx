import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { RestoreScreen } from '@/screens/backup/RestoreScreen';
import { CreateIdentityScreen } from '@/screens/onboarding/CreateIdentityScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';

import type { OnboardingRoutes } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

/** The screens of a phone that has no identity. */
export function OnboardingNavigator(): ReactNode {
  const stackOptions = useStackOptions();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CreateIdentity" component={CreateIdentityScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
