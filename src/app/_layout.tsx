import { Tabs } from 'expo-router/js-tabs';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { runBackgroundTasks } from '@/backgroundTasks';
import { useColors } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';
import { Deferred } from '@/ui/Deferred';
import { DialogHost } from '@/ui/DialogHost';
import { TabBar } from '@/ui/TabBar';
import { ToastHost } from '@/ui/ToastHost';

export { ErrorScreen as ErrorBoundary } from '@/ui/ErrorScreen';

const BACKGROUND_DELAY_MS = 600;

export default function RootLayout() {
  const { theme, page } = useColors();
  const { storage, shareSheet } = useServices();

  useEffect(() => {
    const timer = setTimeout(() => runBackgroundTasks(storage, shareSheet), BACKGROUND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [storage, shareSheet]);

  const baseTheme = theme === 'light' ? DefaultTheme : DarkTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: page } }}>
      {/* The status bar can only be white on black, so night mode hides it. */}
      <StatusBar style={theme === 'light' ? 'dark' : 'light'} hidden={theme === 'night'} />
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="trajectory" />
        <Tabs.Screen name="quantify" />
        <Tabs.Screen name="dispersant" />
        <Tabs.Screen name="settings" />
      </Tabs>
      <Deferred>
        <ToastHost />
        <DialogHost />
      </Deferred>
    </ThemeProvider>
  );
}
