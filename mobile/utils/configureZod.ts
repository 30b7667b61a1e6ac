import * as z from 'zod';

// The web build's content security policy forbids generated code.
z.config({ jitless: true });
