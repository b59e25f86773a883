import { path } from "../streets/plane";

/** Name, English name, kind, the zoom from which a map would show it, and position. */
const TABLE = `
  Karlův most|Charles Bridge|attraction|12|865,4114
  Pražský hrad|Prague Castle|castle|12|905,4000
  Pražský orloj|Prague Astronomical Clock|attraction|13|870,4207
  Staroměstské náměstí|Old Town Square|attraction|13|876,4212
  Václavské náměstí|Wenceslas Square|attraction|13|815,4271
  Katedrála svatého Víta|St. Vitus Cathedral|place_of_worship|13|909,4006
  Zlatá ulička|Golden Lane|attraction|15|920,4040
  Prašná brána|Powder Tower|attraction|14|872,4278
  Obecní dům|Municipal House|concert_hall|14|877,4279
  Tančící dům|Dancing House|attraction|13|754,4143
  Petřínská rozhledna|Petřín Lookout Tower|viewpoint|13|835,3951
  Žižkovská věž|Žižkov Television Tower|viewpoint|14|810,4510
  Lennonova zeď|Lennon Wall|attraction|15|862,4068
  Pražský metronom|Prague Metronome|monument|15|949,4158
  Národní památník na Vítkově|National Memorial on Vítkov|monument|14|885,4500
  Klementinum|Clementinum|library|14|866,4162
  Strahovský klášter|Strahov Monastery|monastery|14|862,3892
  Anežský klášter|Convent of St. Agnes|monastery|15|922,4242
  Břevnovský klášter|Břevnov Monastery|monastery|15|848,3565
  Loreta|Loreto|place_of_worship|15|892,3918
  Týnský chrám|Church of Our Lady before Týn|place_of_worship|14|877,4227
  Kostel svatého Mikuláše|St. Nicholas Church|place_of_worship|14|880,4032
  Kostel svaté Ludmily|Church of St. Ludmila|place_of_worship|15|755,4372
  Betlémská kaple|Bethlehem Chapel|place_of_worship|15|844,4175
  Staronová synagoga|Old-New Synagogue|place_of_worship|14|900,4186
  Starý židovský hřbitov|Old Jewish Cemetery|cemetery|14|897,4171
  Olšanské hřbitovy|Olšany Cemeteries|cemetery|14|805,4665
  Národní muzeum|National Museum|museum|13|789,4309
  Národní technické muzeum|National Technical Museum|museum|14|974,4248
  Museum Kampa|Kampa Museum|museum|15|840,4085
  Veletržní palác|Trade Fair Palace|gallery|14|1013,4320
  Centrum DOX|DOX Centre for Contemporary Art|gallery|15|1068,4472
  Národní divadlo|National Theatre|theatre|13|809,4139
  Stavovské divadlo|Estates Theatre|theatre|14|860,4238
  Státní opera|State Opera|theatre|14|805,4330
  Divadlo na Vinohradech|Vinohrady Theatre|theatre|15|765,4372
  Rudolfinum||concert_hall|14|899,4155
  Kongresové centrum Praha|Prague Congress Centre|conference_centre|14|620,4286
  Výstaviště Praha|Prague Exhibition Grounds|exhibition_centre|13|1065,4305
  O2 arena||stadium|13|1047,4933
  Stadion Letná|Letná Stadium|stadium|14|998,4160
  Stadion Eden|Eden Stadium|stadium|14|675,4716
  Zoo Praha|Prague Zoo|zoo|12|1172,4085
  Botanická zahrada Praha|Prague Botanical Garden|garden|14|1210,4150
  Trojský zámek|Troja Chateau|castle|14|1164,4130
  Valdštejnská zahrada|Wallenstein Garden|garden|15|902,4075
  Letenské sady|Letná Park|park|13|965,4180
  Stromovka|Royal Game Reserve|park|13|1060,4180
  Riegrovy sady|Rieger Gardens|park|14|806,4420
  Havlíčkovy sady|Havlíček Gardens|park|14|692,4450
  Obora Hvězda|Star Game Reserve|park|14|830,3300
  Náplavka|Riverside Market|marketplace|15|705,4146
  Pražská tržnice|Prague Market|marketplace|14|995,4460
  Praha hlavní nádraží|Prague Main Station|station|11|830,4355
  Autobusové nádraží Florenc|Florenc Bus Station|bus_station|14|895,4405
  Letiště Václava Havla|Václav Havel Airport|aerodrome|11|1065,2675
  Karolinum|Charles University|university|14|864,4235
  Vysoká škola ekonomická|Prague University of Economics|university|15|842,4412
  Fakultní nemocnice v Motole|Motol University Hospital|hospital|13|737,3415
  Všeobecná fakultní nemocnice|General University Hospital|hospital|14|737,4218`;

export const LANDMARKS = TABLE.split("\n").flatMap((line) => {
  const [name, name_en, kind, min_zoom, position = ""] = line.trim().split("|");
  return path(position).map((point) => ({ name, name_en, kind, min_zoom, point }));
});
