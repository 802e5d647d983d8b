import { z } from 'zod';

export const productIdsSchema = z.object({ monthly: z.string().min(1), annual: z.string().min(1) });

export type ProductIds = z.infer<typeof productIdsSchema>;

export function isProProduct(productId: string, productIds: ProductIds): boolean {
  return Object.values(productIds).includes(productId);
}
