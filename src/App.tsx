import type {ReactElement} from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  useColorScheme,
} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {RuntimeContext} from './contexts/RuntimeContext';
import {AppNavigation} from './navigation/AppNavigation';
import type {Runtime} from './runtime';
import {darkPaperTheme, lightPaperTheme} from './theme/paperTheme';

export function App({runtime}: {runtime: Runtime}): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const theme = isDark ? darkPaperTheme : lightPaperTheme;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <SafeAreaProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          {/* Edge-to-edge Android does not resize the window for the keyboard either. */}
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.fill, {backgroundColor: theme.colors.surface}]}>
            <PaperProvider theme={theme}>
              <AppNavigation />
            </PaperProvider>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </Provider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
