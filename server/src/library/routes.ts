import type { Routes } from '../context';

export const libraryRoutes: Routes = (_app, _context, done) => done();
