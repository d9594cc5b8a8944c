import { defineScreen } from '../../navigation/defineScreen';
import { DocumentDetailScreen } from './DocumentDetailScreen';
import {
  DocumentCreateScreen,
  DocumentEditScreen,
} from './DocumentFormScreens';
import { DocumentsScreen } from './DocumentsScreen';

const readAccess = { module: 'documents', action: 'read' } as const;
const writeAccess = { module: 'documents', action: 'write' } as const;

export const documentScreens = [
  defineScreen('Documents', DocumentsScreen, readAccess),
  defineScreen('DocumentDetail', DocumentDetailScreen, readAccess),
  defineScreen('DocumentCreate', DocumentCreateScreen, writeAccess),
  defineScreen('DocumentEdit', DocumentEditScreen, writeAccess),
];
