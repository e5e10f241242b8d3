import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { LogKind } from '../fakes/phoneState';
import { ActionButton, Label, Section } from './controls';
import { usePanel } from './panelContext';

const VISIBLE_ENTRY_COUNT = 8;

const KIND_LABELS: Record<LogKind, string> = {
  sound: 'Sound',
  speech: 'Speech',
  notification: 'Notification',
  url: 'Opened link',
  settings: 'Opened settings',
};

export function LogSection(): ReactNode {
  const { phone } = usePanel();
  const { alertNotification, log, ringtone } = useStore(phone.output);

  return (
    <Section title="Activity">
      {ringtone && (
        <Label variant="smallStrong" color="success">
          Ringing: {ringtone.ringtone} at {Math.round(ringtone.volume * 100)}%
        </Label>
      )}
      {alertNotification && (
        <ActionButton label="Swipe the notification away" action={phone.dismissNotification} />
      )}
      {log.length === 0 && (
        <Label color="textSecondary">
          Sounds, speech, notifications and opened links appear here.
        </Label>
      )}
      {log
        .slice(-VISIBLE_ENTRY_COUNT)
        .reverse()
        .map(({ id, at, kind, text }) => (
          <View key={id}>
            <Label variant="caption" color="textSecondary">
              {dayjs(at).format('HH:mm:ss')} · {KIND_LABELS[kind]}
            </Label>
            <Label>{text}</Label>
          </View>
        ))}
    </Section>
  );
}
