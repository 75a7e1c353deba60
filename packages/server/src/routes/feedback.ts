// POST /feedback: a problem report or an idea.

import { feedbackRequestSchema } from '@quadrello/shared';
import express, { Router } from 'express';
import type { AppContext } from '../context';
import { getSessionUser } from '../middleware/authenticate';
import { submitFeedback } from '../services/feedback';

// Fits the longest log even if each character is a six-byte escape.
const readFeedbackJson = express.json({ limit: '400kb' });

export function createFeedbackRouter(context: AppContext): Router {
  return Router().post('/', readFeedbackJson, async (request, response) => {
    const user = getSessionUser(response);
    const body = feedbackRequestSchema.parse(request.body);
    const id = await submitFeedback(context, user.id, body);
    response.status(201).json({ id });
  });
}
