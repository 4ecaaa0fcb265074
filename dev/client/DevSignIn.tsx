import { useAppServices, type WelcomeFooterProps } from '@fridgeside/mobile/src/appContext';
import { ActionRow } from '@fridgeside/mobile/src/components/form/ActionRow';
import { ErrorText } from '@fridgeside/mobile/src/components/form/ErrorText';
import { FormGroup } from '@fridgeside/mobile/src/components/form/FormGroup';
import { MemberDisc } from '@fridgeside/mobile/src/components/members/MemberDisc';
import { signIn } from '@fridgeside/mobile/src/store/actions/sessionActions';
import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactElement } from 'react';
import { SAMPLE_ADULTS } from '../server/sampleAdults';

export function DevSignIn({ codeRequest }: WelcomeFooterProps): ReactElement {
  const { adapters, sessionManager } = useAppServices();

  async function fetchCode(path: string, email: string | undefined): Promise<string> {
    return (await axios.post<{ code: string }>(`${adapters.defaultServerUrl}/dev/${path}`, { email })).data
      .code;
  }

  const latestCode = useQuery({
    queryKey: ['latestCode', codeRequest],
    queryFn: () => fetchCode('latest-code', codeRequest?.email),
    enabled: codeRequest !== null,
  });
  const testLogin = useMutation({
    mutationFn: async (email: string) => signIn(sessionManager, email, await fetchCode('test-login', email)),
  });

  if (codeRequest) {
    return (
      <FormGroup title="Development">
        <ActionRow label="The mail would say" value={latestCode.data} />
      </FormGroup>
    );
  }
  return (
    <>
      <FormGroup title="Test logins" footer="The first tap makes the sample family.">
        {SAMPLE_ADULTS.map((adult) => (
          <ActionRow
            key={adult.email}
            label={adult.name}
            value={adult.role}
            leading={<MemberDisc member={adult} />}
            onPress={() => testLogin.mutate(adult.email)}
          />
        ))}
      </FormGroup>
      <ErrorText message={testLogin.error?.message} />
    </>
  );
}
