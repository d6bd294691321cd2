import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildLunarTable } from './tables/lunarTable';
import { buildSolarTermTable } from './tables/solarTermTable';
import { readZoneSource } from './tables/zoneSource';
import { buildZoneTable } from './tables/zoneTable';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/data/generated');

function writeTable(fileName: string, table: object): void {
    const json = `${JSON.stringify(table)}\n`;
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), json);
    console.log(`${fileName}: ${json.length} bytes`);
}

const zoneSource = readZoneSource();
writeTable('solar-terms.json', buildSolarTermTable());
writeTable('lunar-months.json', buildLunarTable(zoneSource.zones['Asia/Seoul']));
writeTable('time-zones.json', buildZoneTable(zoneSource));
