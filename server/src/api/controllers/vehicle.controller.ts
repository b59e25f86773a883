import type { VehicleService } from "../../services/vehicle.service";
import { FileReply, type Handler } from "../route";

export class VehicleController {
  readonly #vehicles;

  constructor({ vehicleService }: { vehicleService: VehicleService }) {
    this.#vehicles = vehicleService;
  }

  list: Handler<"GET /vehicles"> = ({ userId }) => this.#vehicles.list({ userId });

  add: Handler<"POST /vehicles"> = ({ userId, body }) =>
    this.#vehicles.add({ userId, details: body });

  edit: Handler<"PATCH /vehicles/:id"> = ({ userId, params, body }) =>
    this.#vehicles.edit({ userId, vehicleId: params.id, changes: body });

  remove: Handler<"DELETE /vehicles/:id"> = async ({ userId, params }) => {
    await this.#vehicles.remove({ userId, vehicleId: params.id });
  };

  photo: Handler<"GET /vehicles/:id/photo"> = async ({ userId, params }) =>
    new FileReply({
      contentType: "image/jpeg",
      content: await this.#vehicles.photo({ userId, vehicleId: params.id }),
    });

  setPhoto: Handler<"PUT /vehicles/:id/photo"> = ({ userId, params, body }) =>
    this.#vehicles.setPhoto({
      userId,
      vehicleId: params.id,
      upload: Buffer.from(body.base64, "base64"),
    });

  removePhoto: Handler<"DELETE /vehicles/:id/photo"> = ({ userId, params }) =>
    this.#vehicles.removePhoto({ userId, vehicleId: params.id });
}
