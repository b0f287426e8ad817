import fc from 'fast-check';

fc.configureGlobal({ seed: 1887, numRuns: 100 });
