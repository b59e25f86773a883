import { searchWords } from "@orloj/common";

/** Maps and address lists give these no English name, so a visitor would find only hotels. */
const ENGLISH_NAMES = new Map([
  ["Hradčanské náměstí", "Hradčany Square"],
  ["Josefov", "Jewish Quarter"],
  ["Karlovo náměstí", "Charles Square"],
  ["Malostranské náměstí", "Lesser Town Square"],
  ["náměstí Republiky", "Republic Square"],
  ["Staroměstské náměstí", "Old Town Square"],
  ["Václavské náměstí", "Wenceslas Square"],
]);

/** What Praguers say, without diacritics. */
const NAMES_BY_NICKNAME = new Map([
  ["hlavak", "Hlavní nádraží"],
  ["ipak", "I. P. Pavlova"],
  ["jirak", "Jiřího z Poděbrad"],
  ["karlak", "Karlovo náměstí"],
  ["kulatak", "Vítězné náměstí"],
  ["masarycka", "Masarykovo nádraží"],
  ["mirak", "Náměstí Míru"],
  ["palacak", "Palackého náměstí"],
  ["staromak", "Staroměstské náměstí"],
  ["vaclavak", "Václavské náměstí"],
]);

export const englishNameOf = (name: string): string | undefined => ENGLISH_NAMES.get(name);

/** The text itself and, if all of it is a nickname, the name on the map. */
export function readingsOf(typed: string): string[] {
  const name = NAMES_BY_NICKNAME.get(searchWords(typed).join(" "));
  return name ? [typed, name] : [typed];
}
