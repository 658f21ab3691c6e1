import { registerRootComponent } from 'expo';
import { startCarDisplay } from '@/app/car/start';
import { Root } from '@/app/root';
import { closeIfApprovalWindow } from '@/services/approval-return';

if (!closeIfApprovalWindow()) registerRootComponent(startCarDisplay() ?? Root);
