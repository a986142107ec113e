import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { serverAnswers } from '@/services/connection';
import { chooseServer } from '@/services/server';
import { serverUrl } from '@/stores/server';

import { serverAddress } from '../serverAddress';
import { useSignInFlow } from '../signInFlow';

const serverForm = z.object({ url: serverAddress });

export function useServerForm(onChosen: () => void) {
  const form = useForm({ resolver: zodResolver(serverForm), defaultValues: { url: serverUrl() } });

  const submit = form.handleSubmit(async ({ url }) => {
    if (!(await serverAnswers(url))) {
      const message = 'No Folds server answers there. Check the address and your connection.';
      return form.setError('url', { message });
    }
    await chooseServer?.(url);
    useSignInFlow.setState({ problem: undefined });
    onChosen();
  });

  return { control: form.control, checking: form.formState.isSubmitting, submit: () => submit() };
}
