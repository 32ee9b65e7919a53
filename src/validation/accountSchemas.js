import {z} from 'zod';

import {emailSchema} from './emailSchema';

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export const resetPasswordSchema = z.object({email: emailSchema});

export const inviteSchema = z.object({
  email: emailSchema,
  role: z.enum(['installer', 'lead']),
});
