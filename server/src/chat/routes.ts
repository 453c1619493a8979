import type { Routes } from '../context';

export const chatRoutes: Routes = (_app, _context, done) => done();
