import { changeEmail, saveProfile, sendConfirmationMail, type CallInput } from '@arena/shared';
import { client } from '../config/client';
import { profiles } from './session';

export const saveContactDetails = async (body: CallInput<typeof saveProfile>['body']): Promise<void> =>
  profiles.put({}, await client.call(saveProfile, { body }));

export const saveEmail = async (body: CallInput<typeof changeEmail>['body']): Promise<void> =>
  profiles.put({}, await client.call(changeEmail, { body }));

export const resendConfirmation = async (): Promise<void> => void (await client.call(sendConfirmationMail));
