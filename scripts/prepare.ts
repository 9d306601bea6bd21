// npm runs this before packing, also for an install from git, and after installing a checkout's
// own dependencies. That last case needs no build: each script builds what it uses.
const isCheckout = process.env.INIT_CWD?.startsWith(process.cwd());
if (!isCheckout || ['pack', 'publish'].includes(process.env.npm_command ?? '')) {
  await import('./build.ts');
}
