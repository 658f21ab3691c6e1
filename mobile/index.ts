import { registerRootComponent } from 'expo';
import { Root } from '@/app/root';
import { closeIfApprovalWindow } from '@/services/approval-return';

if (!closeIfApprovalWindow()) registerRootComponent(Root);
