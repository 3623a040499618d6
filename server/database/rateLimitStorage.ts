import type { RateLimitStorage } from '../storage';
import type { Database } from './Database';

export function createRateLimitStorage(database: Database): RateLimitStorage {
  return {
    async incrementCount(key, windowMs, now) {
      const { count } = await database.queryRow<{ count: number }>(
        `insert into rate_limits as stored (key, request_count, resets_at) values ($1, 1, $3)
         on conflict (key) do update set
           request_count = case when stored.resets_at <= $2 then 1 else stored.request_count + 1 end,
           resets_at = case when stored.resets_at <= $2 then $3 else stored.resets_at end
         returning request_count as count`,
        [key, now, new Date(now.getTime() + windowMs)],
      );
      return count;
    },

    async decrementCount(key) {
      await database.query(
        'update rate_limits set request_count = request_count - 1 where key = $1',
        [key],
      );
    },
  };
}
