import { defineScreen } from '../../navigation/defineScreen';
import { SopDetailScreen } from './SopDetailScreen';
import { SopCreateScreen, SopEditScreen } from './SopFormScreens';
import { SopsScreen } from './SopsScreen';

const readAccess = { module: 'sops', action: 'read' } as const;
const writeAccess = { module: 'sops', action: 'write' } as const;

export const sopScreens = [
  defineScreen('Sops', SopsScreen, readAccess),
  defineScreen('SopDetail', SopDetailScreen, readAccess),
  defineScreen('SopCreate', SopCreateScreen, writeAccess),
  defineScreen('SopEdit', SopEditScreen, writeAccess),
];
