import { createURL } from 'expo-linking';

export const approvalReturnUrl = (): string => createURL('approval-return');

/** On a phone, the system closes the approval page when it returns to the app. */
export const closeIfApprovalWindow = (): boolean => false;
