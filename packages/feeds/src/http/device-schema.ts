import * as z from 'zod';

export const LONGEST_TOKEN = 4096;

/** The body of `POST /devices`, for the app and the registry alike. */
export const deviceSchema = z.object({
  accountId: z.string().min(1).max(256),
  token: z.string().min(1).max(LONGEST_TOKEN),
});
