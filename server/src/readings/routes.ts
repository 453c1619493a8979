import type { Routes } from '../context';

export const readingRoutes: Routes = (_app, _context, done) => done();
