import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.VRELO_SEED ?? 387) });
