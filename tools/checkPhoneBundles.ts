import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN =
    /^\/(dev|test|tools|server)\/|\/node_modules\/(astronomia|manseryeok|korean-lunar-calendar)\//;
const OWN_ASSET_DIRECTORIES = ['assets/fonts', 'assets/data'];
const MAX_OWN_ASSET_BYTES = 6_000_000;

interface PlatformExport {
    bundle: string;
    assets: { path: string }[];
}

function readExportedJson<Content>(relativePath: string): Content {
    return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function sumFileSizes(directory: string, relativePaths: string[]): number {
    return [...new Set(relativePaths)]
        .map((relativePath) => statSync(path.join(directory, relativePath)))
        .filter((stats) => stats.isFile())
        .reduce((total, stats) => total + stats.size, 0);
}

function formatMegabytes(byteCount: number): string {
    return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function checkBundle(platform: string, { bundle, assets }: PlatformExport) {
    const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
    // Guards against a change in the source map's path format, which would make the pattern match nothing.
    if (!sources.includes('/src/Root.tsx')) {
        throw new Error(`The ${platform} source map does not list /src/Root.tsx`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) {
        throw new Error(`The ${platform} bundle contains development modules: ${forbiddenSources.join(', ')}`);
    }
    const bundleSize = formatMegabytes(sumFileSizes(EXPORT_DIRECTORY, [bundle]));
    const assetPaths = assets.map((asset) => asset.path);
    const assetSize = formatMegabytes(sumFileSizes(EXPORT_DIRECTORY, assetPaths));
    console.log(`${platform}: ${sources.length} modules, none from dev/; bytecode ${bundleSize}, assets ${assetSize}`);
}

function checkOwnAssetSize() {
    const byteCount = OWN_ASSET_DIRECTORIES.map((directory) =>
        sumFileSizes(directory, readdirSync(directory, { recursive: true, encoding: 'utf8' })),
    ).reduce((total, size) => total + size, 0);
    if (byteCount > MAX_OWN_ASSET_BYTES) {
        throw new Error(`Fonts and data total ${byteCount} bytes; MAX_OWN_ASSET_BYTES is ${MAX_OWN_ASSET_BYTES}`);
    }
    console.log(`fonts and data: ${formatMegabytes(byteCount)}`);
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, PlatformExport> }>('metadata.json');
checkBundle('ios', fileMetadata.ios);
checkBundle('android', fileMetadata.android);
checkOwnAssetSize();
