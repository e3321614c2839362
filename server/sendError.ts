import type { Response } from 'express';

/** Every error has this shape: a fixed word for programs and a sentence for people. */
export function sendError(res: Response, status: number, error: string, message: string): void {
  res.status(status).json({ error, message });
}
