import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 2750 });
