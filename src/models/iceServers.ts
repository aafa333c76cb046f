import { z } from 'zod/v3';

/** The response of `getIceServers`. It is empty where the operator has configured no relay. */
export const iceServersSchema = z.object({
  stunServers: z.array(z.object({ urls: z.array(z.string().startsWith('stun:')).min(1) })),
  turnServers: z.array(
    z.object({
      urls: z.array(z.string().regex(/^turns?:/)).min(1),
      username: z.string(),
      credential: z.string(),
    }),
  ),
});
export type IceServers = z.infer<typeof iceServersSchema>;
