import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Label, Row, Section } from './controls';
import { usePanel } from './panelContext';

export function SignInSection(): ReactNode {
  const { dev } = usePanel();
  const { data: sms } = useQuery({
    queryKey: ['sms'],
    queryFn: async () => (await dev.findLastSms()).data.sms ?? null,
  });
  const { data: testLogins, error } = useQuery({
    queryKey: ['testLogins'],
    queryFn: async () => (await dev.listTestLogins()).data,
  });

  return (
    <Section title="Sign-in">
      {error && (
        <Label color="danger">
          The dev server is not answering. See its output in the terminal.
        </Label>
      )}
      <Row label={sms ? `Last SMS code, to ${sms.phone}` : 'No SMS yet'}>
        <Label variant="figure">{sms?.code}</Label>
      </Row>
      {testLogins?.map(({ phone, description }) => (
        <Row key={phone} label={description}>
          <Label variant="smallStrong">{phone}</Label>
        </Row>
      ))}
    </Section>
  );
}
