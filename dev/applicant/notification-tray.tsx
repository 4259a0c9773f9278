import { useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import type { BrowserPush } from './browser-push';

/** Stands in for a phone's notification shade. It sits below the app and covers nothing. */
export function NotificationTray({ push }: { push: BrowserPush }): ReactNode {
  const messages = useSyncExternalStore(push.onMessagesChange, push.getMessages);
  if (messages.length === 0) return null;

  const buttons = messages.map((message, index) => (
    <Pressable
      key={index}
      role="button"
      style={styles.message}
      onPress={() => push.tapMessage(message)}
    >
      <Text style={[styles.text, styles.title]}>{message.title}</Text>
      <Text style={styles.text}>{message.body}</Text>
    </Pressable>
  ));

  return (
    <View role="region" aria-label="Notification tray" style={styles.tray}>
      <View style={styles.header}>
        <Text style={styles.text}>Notifications (development only)</Text>
        <Pressable role="button" style={styles.dismiss} onPress={push.dismissMessages}>
          <Text style={[styles.text, styles.title]}>Dismiss</Text>
        </Pressable>
      </View>
      <ScrollView role="group" aria-label="Messages">
        {buttons.reverse()}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { maxHeight: 200, paddingHorizontal: 12, backgroundColor: '#20242B' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  dismiss: { minHeight: 48, justifyContent: 'center' },
  message: { marginBottom: 8, padding: 12, borderRadius: 12, backgroundColor: '#39404B' },
  text: { color: '#FFFFFF', fontSize: 14, lineHeight: 20 },
  title: { fontWeight: 'bold' },
});
