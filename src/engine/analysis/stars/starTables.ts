import { SHAPE_CHARACTERS } from '../characterShapes';
import { defineCombo, defineLookup, defineSet } from './starNotation';

// 年月日時 names the pillars searched. A space separates rows, · separates alternatives, and → leads from the
// basis values to the targets: 甲·戊·庚→丑·未 reads "for 甲, 戊 or 庚, look for 丑 or 未".
export const STAR_TABLES = {
    // 天乙貴人
    cheoneul: defineLookup('dayStem', '年月日時', '甲·戊·庚→丑·未 乙·己→子·申 丙·丁→酉·亥 辛→寅·午 壬·癸→卯·巳'),
    // 太極貴人
    taegeuk: defineLookup('dayStem', '年月日時', '甲·乙→子·午 丙·丁→卯·酉 戊·己→丑·辰·未·戌 庚·辛→寅·亥 壬·癸→巳·申'),
    // 文昌貴人
    munchang: defineLookup('dayStem', '年月日時', '甲→巳 乙→午 丙·戊→申 丁·己→酉 庚→亥 辛→子 壬→寅 癸→卯'),
    // 文曲貴人
    mungok: defineLookup('dayStem', '年月日時', '甲→亥 乙→子 丙·戊→寅 丁·己→卯 庚→巳 辛→午 壬→申 癸→酉'),
    // 學堂貴人
    hakdang: defineLookup('dayStem', '年月日時', '甲→亥 乙→午 丙·戊→寅 丁·己→酉 庚→巳 辛→子 壬→申 癸→卯'),
    // 官貴學館
    gwangwiHakgwan: defineLookup('dayStem', '年月日時', '甲·乙→巳 丙·丁·壬·癸→申 戊·己→亥 庚·辛→寅'),
    // 天廚貴人
    cheonju: defineLookup('dayStem', '年月日時', '甲·丙→巳 乙·丁→午 戊→申 己→酉 庚→亥 辛→子 壬→寅 癸→卯'),
    // 天官貴人
    cheongwan: defineLookup('dayStem', '年月日時', '甲→未 乙→辰 丙→巳 丁→酉 戊→戌 己→卯 庚→亥 辛→申 壬→寅 癸→午'),
    // 天福貴人
    cheonbok: defineLookup('dayStem', '年月日時', '甲→酉 乙→申 丙→子 丁→亥 戊→卯 己→寅 庚·壬→午 辛·癸→巳'),
    // 福星貴人
    bokseong: defineLookup('dayStem', '年月日時', '甲→寅 乙→丑 丙→子 丁→酉 戊→申 己→未 庚→午 辛→巳 壬→辰 癸→卯'),
    // 國印貴人
    gugin: defineLookup('dayStem', '年月日時', '甲→戌 乙→亥 丙·戊→丑 丁·己→寅 庚→辰 辛→巳 壬→未 癸→申'),
    // 文星貴人
    munseong: defineLookup('dayStem', '年月日時', '甲→午 乙→巳 丙·戊→申 丁·己→酉 庚→戌 辛→亥 壬→寅 癸→卯'),
    // 天印貴人
    cheonin: defineLookup('dayStem', '年月日時', '甲→寅 乙→亥 丙→戌 丁→酉 戊→申 己→未 庚→午 辛→巳 壬→辰 癸→卯'),
    // 詞館
    sagwan: defineLookup(
        'dayStem',
        '年月日時',
        '甲→庚寅 乙→辛卯 丙→乙巳 丁→戊午 戊→丁巳 己→庚午 庚→壬申 辛→癸酉 壬→癸亥 癸→壬戌',
    ),
    // 建祿
    geollok: defineLookup('dayStem', '年月日時', '甲→寅 乙→卯 丙·戊→巳 丁·己→午 庚→申 辛→酉 壬→亥 癸→子'),
    // 暗祿
    amnok: defineLookup('dayStem', '年月日時', '甲→亥 乙→戌 丙·戊→申 丁·己→未 庚→巳 辛→辰 壬→寅 癸→丑'),
    // 金輿祿
    geumyeo: defineLookup('dayStem', '年月日時', '甲→辰 乙→巳 丙·戊→未 丁·己→申 庚→戌 辛→亥 壬→丑 癸→寅'),
    // 羊刃殺
    yangin: defineLookup('dayStem', '年月日時', '甲→卯 丙·戊→午 庚→酉 壬→子'),
    // 陰刃殺
    eumin: defineLookup('dayStem', '年月日時', '乙→辰 丁·己→未 辛→戌 癸→丑'),
    // 飛刃殺
    biin: defineLookup('dayStem', '年月日時', '甲→酉 乙→戌 丙·戊→子 丁·己→丑 庚→卯 辛→辰 壬→午 癸→未'),
    // 紅艶殺
    hongyeom: defineLookup('dayStem', '年月日時', '甲·乙→午 丙→寅 丁→未 戊·己→辰 庚→戌 辛→酉 壬→子 癸→申'),
    // 流霞殺
    yuha: defineLookup('dayStem', '年月日時', '甲→酉 乙→戌 丙→未 丁→申 戊→巳 己→午 庚→辰 辛→卯 壬→亥 癸→寅'),
    // 落井關殺
    nakjeong: defineLookup('dayStem', '年月日時', '甲·己→巳 乙·庚→子 丙·辛→申 丁·壬→戌 戊·癸→卯'),
    // 截路空亡
    jeollo: defineLookup('dayStem', '時', '甲·己→申·酉 乙·庚→午·未 丙·辛→辰·巳 丁·壬→寅·卯 戊·癸→子·丑'),
    // 天德貴人
    cheondeok: defineLookup(
        'monthBranch',
        '年月日時',
        '子→巳 丑→庚 寅→丁 卯→申 辰→壬 巳→辛 午→亥 未→甲 申→癸 酉→寅 戌→丙 亥→乙',
    ),
    // 月德貴人
    woldeok: defineLookup('monthBranch', '年月日時', '子·辰·申→壬 丑·巳·酉→庚 寅·午·戌→丙 卯·未·亥→甲'),
    // 天德合
    cheondeokhap: defineLookup(
        'monthBranch',
        '年月日時',
        '子→申 丑→乙 寅→壬 卯→巳 辰→丁 巳→丙 午→寅 未→己 申→戊 酉→亥 戌→辛 亥→庚',
    ),
    // 月德合
    woldeokhap: defineLookup('monthBranch', '年月日時', '子·辰·申→丁 丑·巳·酉→乙 寅·午·戌→辛 卯·未·亥→己'),
    // 月空
    wolgong: defineLookup('monthBranch', '年月日時', '子·辰·申→丙 丑·巳·酉→甲 寅·午·戌→壬 卯·未·亥→庚'),
    // 德秀貴人
    deoksu: defineLookup(
        'monthBranch',
        '年月日時',
        '子·辰·申→甲·丙·戊·己·辛·壬·癸 丑·巳·酉→乙·庚·辛 寅·午·戌→丙·丁·戊·癸 卯·未·亥→甲·乙·丁·壬',
    ),
    // 天醫星
    cheonui: defineLookup(
        'monthBranch',
        '年日時',
        '子→亥 丑→子 寅→丑 卯→寅 辰→卯 巳→辰 午→巳 未→午 申→未 酉→申 戌→酉 亥→戌',
    ),
    // 皇恩大赦
    hwangeun: defineLookup(
        'monthBranch',
        '日時',
        '子→申 丑→未 寅→戌 卯→丑 辰→寅 巳→巳 午→酉 未→卯 申→子 酉→午 戌→亥 亥→辰',
    ),
    // 天赦
    cheonsa: defineLookup('monthBranch', '日', '子·丑·亥→甲子 寅·卯·辰→戊寅 巳·午·未→甲午 申·酉·戌→戊申'),
    // 四廢
    sapye: defineLookup(
        'monthBranch',
        '日',
        '子·丑·亥→丙午·丁巳 寅·卯·辰→庚申·辛酉 巳·午·未→壬子·癸亥 申·酉·戌→甲寅·乙卯',
    ),
    // 天轉殺
    cheonjeon: defineLookup('monthBranch', '日', '子·丑·亥→壬子 寅·卯·辰→乙卯 巳·午·未→丙午 申·酉·戌→辛酉'),
    // 地轉殺
    jijeon: defineLookup('monthBranch', '日', '子·丑·亥→丙子 寅·卯·辰→辛卯 巳·午·未→戊午 申·酉·戌→癸酉'),
    // 急脚殺
    geupgak: defineLookup('monthBranch', '年日時', '子·丑·亥→丑·辰 寅·卯·辰→子·亥 巳·午·未→卯·未 申·酉·戌→寅·戌'),
    // 斷橋關殺
    dangyo: defineLookup(
        'monthBranch',
        '日時',
        '子→亥 丑→子 寅→寅 卯→卯 辰→申 巳→丑 午→戌 未→酉 申→辰 酉→巳 戌→午 亥→未',
    ),
    // 斧劈殺
    bubyeok: defineLookup('monthBranch', '日時', '子·卯·午·酉→巳 丑·辰·未·戌→丑 寅·巳·申·亥→酉'),
    // 血刃殺
    hyeorin: defineLookup(
        'monthBranch',
        '年月日時',
        '子→午 丑→子 寅→丑 卯→未 辰→寅 巳→申 午→卯 未→酉 申→辰 酉→戌 戌→巳 亥→亥',
    ),
    // 月厭
    woryeom: defineLookup(
        'monthBranch',
        '年日時',
        '子→子 丑→亥 寅→戌 卯→酉 辰→申 巳→未 午→午 未→巳 申→辰 酉→卯 戌→寅 亥→丑',
    ),
    // 孤辰殺
    gosin: defineLookup('yearBranch', '月日時', '子·丑·亥→寅 寅·卯·辰→巳 巳·午·未→申 申·酉·戌→亥'),
    // 寡宿殺
    gwasuk: defineLookup('yearBranch', '月日時', '子·丑·亥→戌 寅·卯·辰→丑 巳·午·未→辰 申·酉·戌→未'),
    // 喪門殺
    sangmun: defineLookup(
        'yearBranch',
        '月日時',
        '子→寅 丑→卯 寅→辰 卯→巳 辰→午 巳→未 午→申 未→酉 申→戌 酉→亥 戌→子 亥→丑',
    ),
    // 弔客殺
    jogaek: defineLookup(
        'yearBranch',
        '月日時',
        '子→戌 丑→亥 寅→子 卯→丑 辰→寅 巳→卯 午→辰 未→巳 申→午 酉→未 戌→申 亥→酉',
    ),
    // 紅鸞星
    hongnan: defineLookup(
        'yearBranch',
        '月日時',
        '子→卯 丑→寅 寅→丑 卯→子 辰→亥 巳→戌 午→酉 未→申 申→未 酉→午 戌→巳 亥→辰',
    ),
    // 天喜星
    cheonhui: defineLookup(
        'yearBranch',
        '月日時',
        '子→酉 丑→申 寅→未 卯→午 辰→巳 巳→辰 午→卯 未→寅 申→丑 酉→子 戌→亥 亥→戌',
    ),
    // 勾神殺
    gusin: defineLookup(
        'yearBranch',
        '月日時',
        '子→卯 丑→辰 寅→巳 卯→午 辰→未 巳→申 午→酉 未→戌 申→亥 酉→子 戌→丑 亥→寅',
    ),
    // 絞神殺
    gyosinsal: defineLookup(
        'yearBranch',
        '月日時',
        '子→酉 丑→戌 寅→亥 卯→子 辰→丑 巳→寅 午→卯 未→辰 申→巳 酉→午 戌→未 亥→申',
    ),
    // 官符殺
    gwanbu: defineLookup(
        'yearBranch',
        '月日時',
        '子→辰 丑→巳 寅→午 卯→未 辰→申 巳→酉 午→戌 未→亥 申→子 酉→丑 戌→寅 亥→卯',
    ),
    // 病符殺
    byeongbu: defineLookup(
        'yearBranch',
        '月日時',
        '子→亥 丑→子 寅→丑 卯→寅 辰→卯 巳→辰 午→巳 未→午 申→未 酉→申 戌→酉 亥→戌',
    ),
    // 死符殺
    sabu: defineLookup(
        'yearBranch',
        '月日時',
        '子→巳 丑→午 寅→未 卯→申 辰→酉 巳→戌 午→亥 未→子 申→丑 酉→寅 戌→卯 亥→辰',
    ),
    // 大耗殺
    daemo: defineLookup(
        'yearBranch',
        '月日時',
        '子→午 丑→未 寅→申 卯→酉 辰→戌 巳→亥 午→子 未→丑 申→寅 酉→卯 戌→辰 亥→巳',
    ),
    // 飛廉殺
    biryeom: defineLookup(
        'yearBranch',
        '月日時',
        '子→申 丑→酉 寅→戌 卯→巳 辰→午 巳→未 午→寅 未→卯 申→辰 酉→亥 戌→子 亥→丑',
    ),
    // 披頭殺
    pidu: defineLookup(
        'yearBranch',
        '月日時',
        '子→辰 丑→卯 寅→寅 卯→丑 辰→子 巳→亥 午→戌 未→酉 申→申 酉→未 戌→午 亥→巳',
    ),
    // 天哭殺
    cheongok: defineLookup(
        'yearBranch',
        '月日時',
        '子→午 丑→巳 寅→辰 卯→卯 辰→寅 巳→丑 午→子 未→亥 申→戌 酉→酉 戌→申 亥→未',
    ),
    // 浮沈殺
    buchim: defineLookup(
        'yearBranch',
        '月日時',
        '子→戌 丑→酉 寅→申 卯→未 辰→午 巳→巳 午→辰 未→卯 申→寅 酉→丑 戌→子 亥→亥',
    ),
    // 隔角殺
    gyeokgak: defineLookup(
        'dayBranch',
        '時',
        '子→寅 丑→卯 寅→辰 卯→巳 辰→午 巳→未 午→申 未→酉 申→戌 酉→亥 戌→子 亥→丑',
    ),
    // 湯火殺
    tanghwa: defineLookup('dayBranch', '年月時', '丑→午·未·戌 寅→巳·申 午→丑·辰·午'),
    // 天屠殺
    cheondo: defineLookup('dayBranch', '時', '丑→亥 寅→戌 卯→酉 辰→申 巳→未 未→巳 申→辰 酉→卯 戌→寅 亥→丑'),
    // 拱祿
    gongnok: defineLookup('dayPillar', '時', '癸亥→癸丑 癸丑→癸亥 丁巳→丁未 己未→己巳 戊辰→戊午'),
    // 怨嗔殺
    wonjin: defineCombo('年月日時', '子未 丑午 寅酉 卯申 辰亥 巳戌'),
    // 鬼門關殺
    gwimun: defineCombo('年月日時', '子酉 丑午 寅未 卯申 辰亥 巳戌'),
    // 天羅
    cheolla: defineCombo('年月日時', '戌亥'),
    // 地網
    jimang: defineCombo('年月日時', '辰巳'),
    // 掛劍殺
    gwaegeom: defineCombo('年月日時', '丑巳申酉'),
    // 遍野桃花
    pyeonya: defineCombo('年月日時', '子卯午酉'),
    // 魁罡殺
    goegang: defineSet('年月日時', '庚辰·庚戌·壬辰·戊戌'),
    // 白虎大殺
    baekho: defineSet('年月日時', '甲辰·乙未·丙戌·丁丑·戊辰·壬戌·癸丑'),
    // 孤鸞殺
    goran: defineSet('日', '甲寅·乙巳·丁巳·戊申·辛亥'),
    // 陰陽差錯殺
    eumyangChachak: defineSet('日時', '丙子·丁丑·戊寅·辛卯·壬辰·癸巳·丙午·丁未·戊申·辛酉·壬戌·癸亥'),
    // 梟神殺
    hyosin: defineSet('日', '甲子·乙亥·丙寅·丁卯·戊午·己巳·庚辰·庚戌·辛丑·辛未·壬申·癸酉'),
    // 十惡大敗
    sibak: defineSet('日', '甲辰·乙巳·丙申·丁亥·戊戌·己丑·庚辰·辛巳·壬申·癸亥'),
    // 日德
    ildeok: defineSet('日', '甲寅·丙辰·戊辰·庚辰·壬戌'),
    // 日貴
    ilgwi: defineSet('日', '丁酉·丁亥·癸卯·癸巳'),
    // 金神
    geumsin: defineSet('日時', '乙丑·己巳·癸酉'),
    // 進神
    jinsin: defineSet('日', '甲子·甲午·己卯·己酉'),
    // 交神
    gyosin: defineSet('日', '丙子·丙午·辛卯·辛酉'),
    // 退神
    toesin: defineSet('日', '丁丑·丁未·壬辰·壬戌'),
    // 八專
    paljeon: defineSet('日時', '甲寅·乙卯·丁未·戊戌·己未·庚申·辛酉·癸丑'),
    // 九醜殺
    guchu: defineSet('日', '乙卯·乙酉·戊子·戊午·己卯·己酉·辛卯·辛酉·壬子·壬午'),
    // 十靈
    simnyeong: defineSet('日', '甲辰·乙亥·丙辰·丁酉·戊午·庚寅·庚戌·辛亥·壬寅·癸未'),
    // 陰陽殺
    eumyangsal: defineSet('日', '丙子·戊午'),
    // 祿馬同鄕
    nongma: defineSet('日', '壬午·癸巳'),
    // 天門星
    cheonmun: defineSet('年月日時', '戌·亥'),
    // 懸針殺
    hyeonchim: defineSet('年月日時', SHAPE_CHARACTERS.hangingNeedle, { minCount: 3 }),
    // 曲脚殺
    gokgak: defineSet('年月日時', SHAPE_CHARACTERS.bentLeg, { minCount: 3 }),
    // 平頭殺
    pyeongdu: defineSet('年月日時', SHAPE_CHARACTERS.flatHead, { minCount: 3 }),
    // 破字殺
    paja: defineSet('年月日時', SHAPE_CHARACTERS.brokenCharacter, { minCount: 3 }),
    // 聾啞殺
    nonga: defineSet('年月日時', SHAPE_CHARACTERS.silentCharacter, { minCount: 3 }),
};
