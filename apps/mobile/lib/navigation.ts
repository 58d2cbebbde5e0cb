import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from './confirm';

/** Back, or to Home from a screen that a link opened. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

/** Asks before a screen with unsaved text is left. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((yes) => yes && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
