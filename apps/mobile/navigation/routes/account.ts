import { signedInOnly } from '../../components/account/SignedInOnly';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import type { Routes } from '../types';

export type AccountParams = { DeleteAccount: undefined };

export const accountRoutes: Routes<AccountParams> = {
  DeleteAccount: {
    component: signedInOnly(DeleteAccountScreen),
    path: 'account/delete',
    options: { title: 'Delete account' },
  },
};
