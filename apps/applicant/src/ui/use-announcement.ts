import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has VoiceOver or TalkBack speak `message` when it changes, unless its screen is covered by
 * another. Browsers need the element's `alert` or `status` role instead.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    const isVisible = navigation?.isFocused() ?? true;
    if (message && isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
