import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { Button, Chip, Panel, Row, Text } from '../src/design';
import type { SignInAccessoryProps } from '../src/native/services';
import { client } from '../src/protocol/client.gen';

const MAILBOX_POLL_INTERVAL_MS = 1_000;

const loginsSchema = z.array(z.object({ email: z.string() }));
const mailboxSchema = z.object({ code: z.string() });

function TestLogins({ onFill }: Pick<SignInAccessoryProps, 'onFill'>) {
  const { data: logins } = useQuery({
    queryKey: ['devLogins'],
    queryFn: async () => loginsSchema.parse((await client.get({ url: '/dev/logins' })).data),
  });
  return (
    <Row wrap>
      {logins?.map(({ email }) => (
        <Chip key={email} label={email.replace(/@.*/, '')} onPress={() => onFill(email)} />
      ))}
    </Row>
  );
}

function Mailbox({ email, onFill }: SignInAccessoryProps) {
  const { data: mailbox } = useQuery({
    queryKey: ['devMailbox', email],
    queryFn: async () =>
      mailboxSchema.parse(
        (await client.get({ url: '/dev/mailbox/{email}', path: { email } })).data
      ),
    refetchInterval: MAILBOX_POLL_INTERVAL_MS,
    gcTime: 0,
  });
  if (!mailbox) {
    return <Text color="textSecondary">Waiting for the email…</Text>;
  }
  return (
    <Button variant="tonal" label={`Use ${mailbox.code}`} onPress={() => onFill(mailbox.code)} />
  );
}

/** Lists the dev server's test logins, then shows the code that its mail sink received. */
export function DevSignInPanel({ email, onFill }: SignInAccessoryProps) {
  return (
    <Panel>
      <Text variant="label" color="textTertiary">
        {email ? 'Development mailbox' : 'Development logins'}
      </Text>
      {email ? <Mailbox email={email} onFill={onFill} /> : <TestLogins onFill={onFill} />}
    </Panel>
  );
}
