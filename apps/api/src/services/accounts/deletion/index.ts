export { eraseAccount, eraseOwnAccount } from './delete-account';
export { readDeletionOutlook } from './outlook';
