// npm runs this to pack the project or install it from git. It also runs it after `npm ci`, which needs no build.
if (process.env.npm_command !== 'ci') await import('./build');

export {};
