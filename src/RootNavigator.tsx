import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { palettes } from './libs/colors';
import { useIncomingLink } from './libs/hooks/useIncomingLink';
import { useSession } from './libs/hooks/useSession';
import type { IncomingLink } from './libs/utils/incomingLink.utils';
import AcceptInvite from './screens/AcceptInvite/AcceptInvite';
import Account from './screens/Account/Account';
import CoManagers from './screens/CoManagers/CoManagers';
import Ideas from './screens/Ideas/Ideas';
import ItemForm from './screens/ItemForm/ItemForm';
import ListEditor from './screens/ListEditor/ListEditor';
import ListSettings from './screens/ListSettings/ListSettings';
import MyLists from './screens/MyLists/MyLists';
import PasteLink from './screens/PasteLink/PasteLink';
import Scanner from './screens/Scanner/Scanner';
import Share from './screens/Share/Share';
import ShareTarget from './screens/ShareTarget/ShareTarget';
import SignIn from './screens/SignIn/SignIn';
import SignInCode from './screens/SignInCode/SignInCode';
import type { RootStackParamList } from './types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

const LIGHT_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palettes.light.background },
};

const DARK_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palettes.dark.background },
};

function openIncomingLink(link: IncomingLink): void {
  if (link.type === 'invite') {
    navigationRef.navigate('AcceptInvite', { token: link.token });
  } else {
    const { text, url } = link;
    navigationRef.dispatch(StackActions.push('ShareTarget', { text, url }));
  }
}

export default function RootNavigator(): ReactElement {
  const isSignedIn = useSession().status === 'signedIn';
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  useIncomingLink(isReady, openIncomingLink);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={isDark ? DARK_THEME : LIGHT_THEME}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="MyLists" component={MyLists} />
            <Stack.Screen name="ListEditor" component={ListEditor} />
            <Stack.Screen name="ListSettings" component={ListSettings} />
            <Stack.Screen name="PasteLink" component={PasteLink} />
            <Stack.Screen name="ItemForm" component={ItemForm} />
            <Stack.Screen name="Scanner" component={Scanner} />
            <Stack.Screen name="Ideas" component={Ideas} />
            <Stack.Screen name="ShareTarget" component={ShareTarget} />
            <Stack.Screen name="Share" component={Share} />
            <Stack.Screen name="CoManagers" component={CoManagers} />
            <Stack.Screen
              name="AcceptInvite"
              component={AcceptInvite}
              getId={({ params }) => params.token}
            />
            <Stack.Screen name="Account" component={Account} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignIn} />
            <Stack.Screen name="SignInCode" component={SignInCode} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
