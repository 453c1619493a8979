import { Category } from '../../screens/library/Category';
import { Library } from '../../screens/library/Library';
import { Reader } from '../../screens/library/Reader';
import { requireAccount } from '../guards/requireAccount';
import type { ScreenTable } from '../routes';

export const LIBRARY_STACK: ScreenTable = { Library, Category };

export const LIBRARY_SCREENS: ScreenTable = { Reader: requireAccount(Reader) };
