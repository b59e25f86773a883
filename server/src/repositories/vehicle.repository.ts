import { API_BASE_PATH, type Vehicle, type VehicleDetails } from "@orloj/common";
import { violates, type Sql } from "../db/database";
import { RuleViolation } from "../error/app.error";

export interface OwnedVehicle {
  userId: string;
  vehicleId: string;
}

type VehicleRow = Omit<Vehicle, "photoUrl" | "lastUsedAt"> & {
  photoId: string | null;
  lastUsedAt: Date | null;
};

const VEHICLE = `id, user_id as "userId", plate, description, photo_id as "photoId",
  last_used_at as "lastUsedAt"`;

const toVehicle = ({ photoId, lastUsedAt, ...row }: VehicleRow): Vehicle => ({
  ...row,
  photoUrl: photoId && `${API_BASE_PATH}/vehicles/${row.id}/photo?v=${photoId}`,
  lastUsedAt: lastUsedAt?.toISOString() ?? null,
});

function refuseDuplicatePlate(error: unknown): never {
  if (violates(error, "one_plate_each")) throw new RuleViolation("PLATE_TAKEN", { field: "plate" });
  throw error;
}

export class VehicleRepository {
  async list(sql: Sql, userId: string): Promise<Vehicle[]> {
    const rows = await sql.rows<VehicleRow>(
      `select ${VEHICLE} from vehicles where user_id = $1
       order by last_used_at desc nulls last, position`,
      [userId],
    );
    return rows.map(toVehicle);
  }

  async findOwned(sql: Sql, { userId, vehicleId }: OwnedVehicle): Promise<Vehicle | undefined> {
    const row = await sql.first<VehicleRow>(
      `select ${VEHICLE} from vehicles where user_id = $1 and id = $2`,
      [userId, vehicleId],
    );
    return row && toVehicle(row);
  }

  async insert(sql: Sql, userId: string, { plate, description }: VehicleDetails): Promise<Vehicle> {
    const row = await sql
      .one<VehicleRow>(
        `insert into vehicles (user_id, plate, description) values ($1, $2, nullif($3, ''))
         returning ${VEHICLE}`,
        [userId, plate, description],
      )
      .catch(refuseDuplicatePlate);
    return toVehicle(row);
  }

  async update(
    sql: Sql,
    { userId, vehicleId }: OwnedVehicle,
    { plate, description }: Partial<VehicleDetails>,
  ): Promise<Vehicle | undefined> {
    const row = await sql
      .first<VehicleRow>(
        `update vehicles set plate = coalesce($3, plate),
                             description = case when $4 then nullif($5, '') else description end
         where user_id = $1 and id = $2 returning ${VEHICLE}`,
        [userId, vehicleId, plate, description !== undefined, description],
      )
      .catch(refuseDuplicatePlate);
    return row && toVehicle(row);
  }

  async markUsed(sql: Sql, { userId, vehicleId, at }: OwnedVehicle & { at: Date }): Promise<void> {
    await sql.run("update vehicles set last_used_at = $3 where user_id = $1 and id = $2", [
      userId,
      vehicleId,
      at,
    ]);
  }

  async findPhoto(sql: Sql, { userId, vehicleId }: OwnedVehicle): Promise<Buffer | undefined> {
    const row = await sql.first<{ photo: Buffer }>(
      "select photo from vehicles where user_id = $1 and id = $2 and photo is not null",
      [userId, vehicleId],
    );
    return row?.photo;
  }

  async setPhoto(
    sql: Sql,
    { userId, vehicleId }: OwnedVehicle,
    photo: Buffer | null,
  ): Promise<Vehicle | undefined> {
    const row = await sql.first<VehicleRow>(
      `update vehicles
       set photo = $3, photo_id = case when $3::bytea is not null then gen_random_uuid() end
       where user_id = $1 and id = $2 returning ${VEHICLE}`,
      [userId, vehicleId, photo],
    );
    return row && toVehicle(row);
  }

  /** Tells whether there was such a vehicle. */
  async remove(sql: Sql, { userId, vehicleId }: OwnedVehicle): Promise<boolean> {
    const text = "delete from vehicles where user_id = $1 and id = $2";
    return (await sql.run(text, [userId, vehicleId])) > 0;
  }

  async removeAll(sql: Sql, userId: string): Promise<void> {
    await sql.run("delete from vehicles where user_id = $1", [userId]);
  }
}
