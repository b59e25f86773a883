import {
  normaliseDic,
  normaliseEmail,
  normaliseIco,
  type CardDetails,
  type CardKind,
  type CardPurpose,
  type Company,
  type PaymentCard,
} from "@orloj/common";

export interface CardFormValues {
  kind: CardKind;
  number: string;
  pin: string;
  label: string;
  purpose: CardPurpose;
  sameEmail: boolean;
  invoiceEmail: string;
  namesCompany: boolean;
  company: Required<Company>;
}

export function formValuesOf(card: PaymentCard | undefined, accountEmail: string): CardFormValues {
  const sameEmail = !card || card.invoiceEmail === accountEmail;
  return {
    kind: card?.kind ?? "card",
    number: "",
    pin: "",
    label: card?.label ?? "",
    purpose: card?.purpose ?? "private",
    sameEmail,
    invoiceEmail: sameEmail ? "" : card.invoiceEmail,
    namesCompany: card?.company !== undefined,
    company: { name: "", address: "", ico: "", dic: "", ...card?.company },
  };
}

const companyOf = ({ name, address, ico, dic }: Required<Company>): Company => ({
  name: name.trim(),
  address: address.trim(),
  ico: normaliseIco(ico),
  dic: normaliseDic(dic) || undefined,
});

/** Fields that a switch has hidden keep their text in the form, but aren't saved. */
export function detailsOf(values: CardFormValues, usualLabel: string): CardDetails {
  const { purpose } = values;
  return {
    label: values.label.trim() || usualLabel,
    purpose,
    invoiceEmail: values.sameEmail ? null : normaliseEmail(values.invoiceEmail),
    company: purpose === "business" && values.namesCompany ? companyOf(values.company) : null,
  };
}
