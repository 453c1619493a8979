import type { Routes } from '../context';

export const recordRoutes: Routes = (_app, _context, done) => done();
