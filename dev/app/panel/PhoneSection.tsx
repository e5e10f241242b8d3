import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { ConditionChoice, ConditionToggle } from './conditionControls';
import { Section } from './controls';

export function PhoneSection(): ReactNode {
  return (
    <Section title="Phone">
      <ConditionToggle label="Cut the network" name="isNetworkCut" />
      <ConditionToggle label="Report an emulator" name="isEmulator" />
      {Platform.OS === 'web' && (
        <>
          <ConditionToggle label="App in the foreground" name="isForeground" />
          <ConditionToggle label="Speech voice installed" name="hasVoice" />
          <ConditionToggle label="Crash the map" name="isMapFailing" />
          <ConditionToggle label="Crash the phone check" name="isBrandFailing" />
          <ConditionChoice
            label="Camera"
            name="photoResult"
            options={[
              ['picked', 'Photo'],
              ['cancelled', 'Cancel'],
              ['denied', 'Denied'],
            ]}
          />
          <ConditionChoice
            label="Secure storage"
            name="secureStorage"
            options={[
              ['working', 'Works'],
              ['failing', 'Fails'],
              ['hanging', 'Hangs'],
            ]}
          />
        </>
      )}
    </Section>
  );
}
