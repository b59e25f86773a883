import type { LatLon } from "@orloj/common";

/** Reads `name lat lon` entries, separated by semicolons or line ends. */
const positions = (text: string): Map<string, LatLon> =>
  new Map(
    [...text.matchAll(/([^;\s][^;\n]*?) (\d+\.\d+) (\d+\.\d+)/g)].map(([, name = "", lat, lon]) => [
      name,
      { lat: Number(lat), lon: Number(lon) },
    ]),
  );

export const METRO_A = positions(`
  Nemocnice Motol 50.0750 14.3405; Petřiny 50.0868 14.3450; Nádraží Veleslavín 50.0955 14.3480
  Bořislavka 50.0985 14.3635; Dejvická 50.1005 14.3930; Hradčanská 50.0973 14.4040
  Malostranská 50.0910 14.4095; Staroměstská 50.0883 14.4170; Můstek 50.0836 14.4245
  Muzeum 50.0798 14.4305; Náměstí Míru 50.0753 14.4380; Jiřího z Poděbrad 50.0775 14.4500
  Flora 50.0780 14.4620; Želivského 50.0783 14.4745; Strašnická 50.0728 14.4910
  Skalka 50.0684 14.5080; Depo Hostivař 50.0755 14.5155`);

export const METRO_B = positions(`
  Zličín 50.0535 14.2910; Stodůlky 50.0467 14.3070; Luka 50.0454 14.3220; Lužiny 50.0445 14.3312
  Hůrka 50.0500 14.3430; Nové Butovice 50.0508 14.3522; Jinonice 50.0545 14.3710
  Radlická 50.0580 14.3885; Smíchovské nádraží 50.0610 14.4090; Anděl 50.0705 14.4040
  Karlovo náměstí 50.0750 14.4175; Národní třída 50.0810 14.4200; Můstek 50.0834 14.4233
  Náměstí Republiky 50.0880 14.4305; Florenc 50.0910 14.4390; Křižíkova 50.0927 14.4515
  Invalidovna 50.0968 14.4635; Palmovka 50.1040 14.4750; Českomoravská 50.1062 14.4920
  Vysočanská 50.1105 14.5020; Kolbenova 50.1104 14.5165; Hloubětín 50.1063 14.5375
  Rajská zahrada 50.1068 14.5605; Černý Most 50.1090 14.5772`);

export const METRO_C = positions(`
  Letňany 50.1260 14.5155; Prosek 50.1192 14.4990; Střížkov 50.1262 14.4890; Ládví 50.1267 14.4695
  Kobylisy 50.1242 14.4540; Nádraží Holešovice 50.1090 14.4400; Vltavská 50.0995 14.4383
  Florenc 50.0902 14.4385; Hlavní nádraží 50.0835 14.4340; Muzeum 50.0795 14.4312
  I. P. Pavlova 50.0750 14.4302; Vyšehrad 50.0628 14.4305; Pražského povstání 50.0562 14.4342
  Pankrác 50.0512 14.4395; Budějovická 50.0445 14.4490; Kačerov 50.0418 14.4598
  Roztyly 50.0374 14.4778; Chodov 50.0312 14.4912; Opatov 50.0278 14.5085; Háje 50.0308 14.5270`);

export const STATIONS_WITHOUT_LIFT = new Set([
  "Hradčanská",
  "Malostranská",
  "Staroměstská",
  "Náměstí Míru",
  "Flora",
  "Želivského",
  "Radlická",
  "Náměstí Republiky",
  "Křižíkova",
  "Invalidovna",
]);

export const STREET_STOPS = positions(`
  Albertov 50.0677 14.4205; Anděl 50.0718 14.4038; Bertramka 50.0720 14.3935
  Bílá labuť 50.0902 14.4355; Botanická zahrada 50.0715 14.4195; Celetná 50.0871 14.4255
  Čechův most 50.0938 14.4168; Dejvická 50.1003 14.3922; Dělnická 50.1032 14.4500
  Divoká Šárka 50.0935 14.3245; Dlouhá třída 50.0912 14.4278; Flora 50.0779 14.4612
  Florenc 50.0912 14.4395; Hellichova 50.0843 14.4044; Hlavní nádraží 50.0858 14.4345
  Hradčanská 50.0972 14.4047; Husinecká 50.0845 14.4440; I. P. Pavlova 50.0754 14.4310
  Invalidovna 50.0972 14.4635; Italská 50.0778 14.4365; Jana Masaryka 50.0730 14.4415
  Jindřišská 50.0850 14.4300; Jiráskovo náměstí 50.0760 14.4140; Jiřího z Poděbrad 50.0772 14.4495
  Karlovo náměstí 50.0762 14.4192; Karlovy lázně 50.0848 14.4137; Karlínské náměstí 50.0928 14.4465
  Klamovka 50.0703 14.3800; Krymská 50.0718 14.4470; Křižíkova 50.0938 14.4515
  Kubánské náměstí 50.0712 14.4780; Lazarská 50.0791 14.4205; Letenské náměstí 50.0997 14.4230
  Letiště 50.1070 14.2680; Lipanská 50.0843 14.4515; Malostranská 50.0907 14.4100
  Malostranské náměstí 50.0880 14.4043; Mariánské náměstí 50.0871 14.4178
  Masarykovo nádraží 50.0877 14.4325; Muzeum 50.0790 14.4325; Na Knížecí 50.0685 14.4055
  Nádraží Holešovice 50.1085 14.4405; Nádraží Veleslavín 50.0959 14.3475
  Nádraží Vršovice 50.0660 14.4475; Náměstí Bratří Synků 50.0645 14.4410
  Náměstí Míru 50.0750 14.4365; Náměstí Republiky 50.0888 14.4295; Národní divadlo 50.0814 14.4140
  Národní třída 50.0812 14.4195; Nemocnice Na Františku 50.0927 14.4225
  Olšanské náměstí 50.0828 14.4580; Orionka 50.0753 14.4580; Ortenovo náměstí 50.1078 14.4480
  Palackého náměstí 50.0730 14.4143; Palmovka 50.1038 14.4742; Pařížská 50.0893 14.4195
  Podolská vodárna 50.0575 14.4195; Právnická fakulta 50.0915 14.4178; Pražská tržnice 50.0985 14.4445
  Sídliště Červený Vrch 50.0980 14.3565; Slavia 50.0693 14.4700; Smíchovské nádraží 50.0608 14.4095
  Sparta 50.0990 14.4175; Staroměstská 50.0883 14.4153; Staroměstské náměstí 50.0876 14.4210
  Strašnická 50.0731 14.4905; Strossmayerovo náměstí 50.0990 14.4335; Svatoplukova 50.0650 14.4305
  Štěpánská 50.0756 14.4240; Švandovo divadlo 50.0780 14.4042; Terminál 3 50.0985 14.2870
  Trojská 50.1165 14.4325; Újezd 50.0808 14.4046; Václavské náměstí 50.0818 14.4255
  Vinohradská tržnice 50.0769 14.4425; Vltavská 50.0990 14.4380; Vodičkova 50.0800 14.4230
  Vršovické náměstí 50.0690 14.4540; Výstaviště 50.1045 14.4315; Výtoň 50.0678 14.4150
  Zborovská 50.0724 14.4085; Zoologická zahrada 50.1170 14.4110; Želivského 50.0785 14.4735`);
