import Joi from "joi";

export interface SellerSettings {
  SELLER_NAME: string;
  SELLER_ADDRESS: string;
  SELLER_ICO: string;
  SELLER_DIC: string;
}

export const sellerSettings: Record<keyof SellerSettings, Joi.Schema> = {
  SELLER_NAME: Joi.string().required(),
  SELLER_ADDRESS: Joi.string().required(),
  SELLER_ICO: Joi.string().required(),
  SELLER_DIC: Joi.string().required(),
};
