import { asTyped } from "./columns.js";

export const STREET_ADDRESS_FIELDS = {
  number: [
    ...["addr:housenumber", "contact:housenumber", "house number", "street number", "addr_num"],
    ...["address number", "hse_nbr", "numéro", "number", "номер будинку", "будинок", "номер"],
  ],
  numberSuffix: [
    ...["number suffix", "rep", "suffixe"],
    ...["addr_n_sfx", "address number suffix", "hse_frac_nbr"],
  ],
  streetPrefix: ["street prefix", "hse_dir_cd"],
  street: [
    ...["addr:street", "contact:street", "street", "street name", "st_name", "str_nm"],
    ...["nom_voie", "voie_nom", "voie", "rue", "вулиця", "addr:place"],
  ],
  streetType: ["street type", "st_type", "str_sfx_cd"],
  streetSuffix: ["street suffix", "str_sfx_dir_cd"],
  postcode: [
    ...["addr:postcode", "contact:postcode", "postcode", "postal code", "code postal"],
    ...["zip", "zip code", "zip_cd", "індекс"],
  ],
  address: [
    ...["address", "addr:full", "full address", "street address", "adresse", "адреса"],
    "addresses.0.freeform",
  ],
};

const joinFilled = (...parts) => parts.filter(Boolean).join(" ");

/** Puts together the number and the street, which registers spread over several columns. */
export function streetAddressOf(record) {
  const { number, numberSuffix, streetPrefix, street, streetType, streetSuffix } = record;
  return {
    number: number ? joinFilled(asTyped(number), numberSuffix) : "",
    street: street ? joinFilled(streetPrefix, street, streetType, streetSuffix) : "",
    postcode: asTyped(record.postcode),
  };
}
