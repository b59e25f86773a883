import type { JourneyService } from "../../services/journey.service";
import type { ParkAndRideService } from "../../services/park-and-ride.service";
import type { Handler } from "../route";

interface Dependencies {
  journeyService: JourneyService;
  parkAndRideService: ParkAndRideService;
}

export class JourneyController {
  readonly #journeys;
  readonly #parkAndRide;

  constructor({ journeyService, parkAndRideService }: Dependencies) {
    this.#journeys = journeyService;
    this.#parkAndRide = parkAndRideService;
  }

  find: Handler<"GET /journeys"> = ({ query }) => this.#journeys.find(query);

  rideStatus: Handler<"GET /journeys/ride"> = ({ query }) => this.#journeys.rideStatus(query);

  parkAndRide: Handler<"GET /journeys/park-and-ride"> = ({ query }) =>
    this.#parkAndRide.find(query);
}
