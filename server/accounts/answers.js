import { z } from 'zod';
import { instant } from '../http/answers.js';

const maybeText = z.string().nullable();

export const workerProfileAnswer = z.object({
  userId: z.string(),
  vetStatus: z.enum(['pending', 'approved', 'rejected']),
  rejectionReason: maybeText,
  backgroundCheckedAt: z.iso.date().nullable(),
  submittedAt: instant,
  idPhotoUrl: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusKm: z.int().nullable(),
  jobsAtOnce: z.int(),
  categories: z.array(z.string()),
  ratingAvg: z.number(),
  reviewCount: z.int(),
});

export const userAnswer = z.object({
  id: z.string(),
  role: z.enum(['resident', 'collector', 'provider', 'admin']).nullable(),
  status: z.enum(['active', 'pending', 'suspended', 'deletion_requested']),
  name: maybeText,
  phone: maybeText,
  email: maybeText,
  avatarUrl: maybeText,
  mutedNotices: z.array(z.string()),
  createdAt: instant,
  eraseAt: instant.nullable(),
  profile: workerProfileAnswer.nullable(),
});

export const addressAnswer = z.object({
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  line: z.string(),
  floor: maybeText,
  gate: maybeText,
  landmark: maybeText,
  lat: z.number(),
  lng: z.number(),
});
