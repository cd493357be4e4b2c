import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { FlashcardsScreen } from '../screens/FlashcardsScreen';
import { GenerationScreen } from '../screens/GenerationScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { QuestionEditorScreen } from '../screens/QuestionEditorScreen';
import { QuizDetailScreen } from '../screens/QuizDetailScreen';
import { QuizRunnerScreen } from '../screens/QuizRunnerScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { useTheme } from '../theme/ThemeProvider';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { useIncomingFiles } from './useIncomingFiles';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<RootParams>();
  useIncomingFiles(navigation);

  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const background = colors.backgroundMiddle;
    return { ...base, colors: { ...base.colors, background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Generation" component={GenerationScreen} />
        <Stack.Screen name="QuizDetail" component={QuizDetailScreen} />
        <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
        <Stack.Screen name="QuizRunner" component={QuizRunnerScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen
          name="Flashcards"
          component={FlashcardsScreen}
          // The iOS back gesture would take the swipe that sorts a card.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
