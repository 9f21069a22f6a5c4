/** The sample diary's pictures, drawn as SVG. */

const SHAPES = {
  sunset: `
    <path d="M0 0H400V300H0Z" fill="#E6C5AC"/>
    <circle cx="262" cy="98" r="38" fill="#F8E8CB"/>
    <path d="M0 160Q70 96 150 146T400 160V300H0Z" fill="#B2B7A1"/>
    <path d="M0 204Q110 170 220 192T400 186V300H0Z" fill="#9BB0B6"/>
    <path d="M0 236Q140 226 230 300H0Z" fill="#7C947D"/>`,
  coffee: `
    <path d="M0 0H400V300H0Z" fill="#CDB69C"/>
    <path d="M0 0H210L100 300H0Z" fill="#D9C7AE"/>
    <circle cx="200" cy="152" r="100" fill="#E8DECD"/>
    <path d="M250 180L292 204" stroke="#F7F1E4" stroke-width="30" stroke-linecap="round"/>
    <circle cx="200" cy="152" r="70" fill="#F7F1E4"/>
    <circle cx="200" cy="152" r="52" fill="#98704D"/>`,
  snow: `
    <path d="M0 0H400V300H0Z" fill="#C3CBD4"/>
    <path d="M0 196Q130 160 250 190T400 180V300H0Z" fill="#E3E6E6"/>
    <path d="M0 246Q200 206 400 250V300H0Z" fill="#F1F0EA"/>
    <path d="M244 84L284 208H204Z" fill="#718A80"/>
    <path d="M180 134L206 212H154Z" fill="#8CA097"/>
    <path d="M40 60h0M92 112h0M120 44h0M176 82h0M232 36h0M300 70h0M330 132h0M372 48h0M66 160h0"
      stroke="#F7F7F2" stroke-width="8" stroke-linecap="round"/>`,
  park: `
    <path d="M0 0H400V300H0Z" fill="#D1DFE0"/>
    <path d="M0 190Q120 150 240 184T400 176V300H0Z" fill="#B5C39D"/>
    <path d="M96 196Q200 210 220 300H130Q160 240 96 196Z" fill="#E9DBBE"/>
    <path d="M246 140H258V232H246Z" fill="#8B7355"/>
    <circle cx="254" cy="104" r="54" fill="#819C7B"/>
    <circle cx="220" cy="132" r="32" fill="#91A986"/>`,
  sea: `
    <path d="M0 0H400V300H0Z" fill="#DCE6E4"/>
    <path d="M60 70H140M90 50H160" stroke="#F6F4EC" stroke-width="22" stroke-linecap="round"/>
    <path d="M0 160H400V300H0Z" fill="#8FB0B8"/>
    <path d="M0 246Q120 216 230 244T400 232V300H0Z" fill="#F3EFE2"/>
    <path d="M0 260Q120 232 230 258T400 248V300H0Z" fill="#E3D0AC"/>
    <path d="M240 84V168H194ZM248 108L280 168H248Z" fill="#FBF7EE"/>
    <path d="M196 174H284L270 192H210Z" fill="#B0694E"/>`,
  night: `
    <path d="M0 0H400V300H0Z" fill="#4C5873"/>
    <circle cx="270" cy="78" r="30" fill="#F3E6C4"/>
    <circle cx="284" cy="68" r="27" fill="#4C5873"/>
    <path d="M0 200H50V160H110V210H230V170H300V196H400V300H0Z" fill="#3F4961"/>
    <path d="M0 240H120V140H200V226H310V182H370V300H0Z" fill="#30384C"/>
    <path d="M138 166h12M170 166h12M170 198h12M138 230h12M240 252h12M330 208h12M60 266h12"
      stroke="#E8C583" stroke-width="16"/>`,
  flowers: `
    <path d="M0 0H400V300H0Z" fill="#E9DDD0"/>
    <path d="M0 238H400V300H0Z" fill="#C9B098"/>
    <path d="M200 190Q190 130 152 100M200 190V70M200 190Q214 140 250 110"
      fill="none" stroke="#819873" stroke-width="6"/>
    <circle cx="150" cy="96" r="24" fill="#D9A08C"/>
    <circle cx="202" cy="64" r="27" fill="#C47A64"/>
    <circle cx="252" cy="106" r="22" fill="#E6C17F"/>
    <path d="M182 166H218Q252 226 226 258H174Q148 226 182 166Z" fill="#F8F3E8"/>`,
  books: `
    <path d="M0 0H400V300H0Z" fill="#D5D8C6"/>
    <path d="M0 228H400V300H0Z" fill="#B79C7E"/>
    <rect x="96" y="196" width="210" height="42" rx="5" fill="#6F8796"/>
    <rect x="116" y="158" width="180" height="38" rx="5" fill="#F2E9D6"/>
    <rect x="104" y="122" width="172" height="36" rx="5" fill="#B0694E"/>
    <path d="M244 176H262V222L253 214L244 222Z" fill="#A4452C"/>
    <circle cx="176" cy="98" r="25" fill="#E3A857"/>
    <path d="M176 76Q186 58 202 66Q192 82 176 76Z" fill="#728C68"/>`,
};

export type PictureName = keyof typeof SHAPES;
export const PICTURE_NAMES = Object.keys(SHAPES) as PictureName[];

export function drawPicture(name: PictureName, width: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 400 300">${SHAPES[name]}</svg>`;
}
