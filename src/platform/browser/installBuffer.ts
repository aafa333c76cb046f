/** Provides the global `Buffer` for `@/models/encoding`. A browser entry imports this first. */
import { Buffer } from 'buffer';

globalThis.Buffer = Buffer;
