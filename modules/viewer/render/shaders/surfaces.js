// Metal and glass mirror a studio that is worked out, not stored: two tall soft boxes and one
// overhead. They keep their places beside the camera, so every angle is lit as well as the first.

const vertexShader = /* glsl */ `
  attribute vec3 shade, surface;
  uniform bool isOneSided;
  varying vec3 vShade, vSurface, vNormal, vPlace;
  void main() {
    vShade = shade;
    vSurface = surface;
    vNormal = normal;
    vPlace = position;
    gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
    if (isOneSided && dot(normal, cameraPosition - position) < 0.0) gl_Position = vec4(2.0, 2.0, 2.0, 1.0);
  }`;

const studio = /* glsl */ `
  varying vec3 vShade, vSurface, vNormal, vPlace;
  float softBox(float nearness, float edge, float blur) {
    return smoothstep(edge - blur, min(1.0, edge + blur), nearness);
  }
  vec3 studio(vec3 toEye, vec3 n, float blur) {
    vec3 r = mat3(viewMatrix) * reflect(-toEye, n);
    vec2 bearing = normalize(r.xz + 1e-5);
    float upright = 1.0 - r.y * r.y;
    float left = softBox(dot(bearing, vec2(-0.94, 0.34)), 0.93, blur) * upright;
    float right = softBox(dot(bearing, vec2(0.82, -0.57)), 0.96, blur) * upright;
    float far = softBox(dot(r, vec3(-0.62, 0.1, -0.78)), 0.93, blur + 0.04);
    float above = softBox(dot(r, vec3(0.1, 0.95, -0.29)), 0.82, blur + 0.12);
    return vec3(1.0, 0.95, 0.88) * left + vec3(0.5, 0.66, 0.9) * (right + 0.6 * far)
      + vec3(0.6, 0.66, 0.75) * above + 0.05 + 0.04 * r.y;
  }`;

export const SOLID = {
  vertexShader,
  fragmentShader: /* glsl */ `
    ${studio}
    uniform vec3 toLamp;
    uniform vec3 patchPlace;
    uniform sampler2D spill;
    void main() {
      float metal = vSurface.x, gloss = vSurface.y;
      vec3 toEye = normalize(cameraPosition - vPlace);
      vec3 n = normalize(vNormal);
      n *= sign(dot(n, toEye));
      float facing = dot(n, toEye);
      vec3 beams = texture2D(spill, (vPlace.xy - patchPlace.xy) / patchPlace.z).rgb;
      vec3 light = 0.16 + 0.75 * max(0.0, dot(n, toLamp)) + 0.34 * facing + 0.22 * beams * beams;
      float grazing = (1.0 - facing) * (1.0 - facing);
      vec3 mirrored = mix(vec3(0.12 + 0.14 * grazing * grazing) * gloss, vShade, metal);
      vec3 color = vShade * (1.0 - 0.92 * metal) * light
        + mirrored * studio(toEye, n, 0.5 * (1.0 - gloss) * (1.0 - gloss) + 0.03);
      gl_FragColor = vec4(sqrt(mix(color, vShade, vSurface.z)), 1.0);
    }`,
};

// Glass adds its reflections and dims what is behind it only a little, so the order in which
// its faces are drawn does not show, however bodies nest or touch.
export const GLASS = {
  vertexShader,
  fragmentShader: /* glsl */ `
    ${studio}
    uniform float lowDown;
    void main() {
      float body = vSurface.x, opacity = vSurface.y, polish = vSurface.z;
      vec3 toEye = normalize(cameraPosition - vPlace);
      vec3 n = normalize(vNormal);
      float slant = 1.0 - abs(dot(n, toEye));
      float fresnel = slant * slant * slant;
      // A flat face would mirror one soft box from edge to edge, and hide the light behind it.
      float curved = smoothstep(0.0, 12.0, length(fwidth(n)) / length(fwidth(toEye)));
      vec3 r = mat3(viewMatrix) * reflect(-toEye, n);
      float tubes = sin(7.0 * dot(r, vec3(-0.5, 0.62, 0.6)));
      float gleam = smoothstep(0.86 - fwidth(tubes), 0.98, tubes) * smoothstep(-0.9, 0.5, r.y);
      vec3 sheen = (0.45 * studio(toEye, n, 0.04) + gleam) * mix(vShade, vec3(1.0), 0.7);
      // Upright facets brighten toward the top, and each by its own amount, so a block looks solid.
      float facet = (1.0 - curved) * (1.0 - abs(n.z)) * (0.25 + n.x * n.x);
      float depth = 0.5 + 0.22 * tubes + 1.8 * fresnel + facet * smoothstep(-2.0, 2.2, vPlace.z / lowDown);
      vec3 color = vShade * body * depth + polish * sheen * mix(0.085, 0.26, curved);
      gl_FragColor = vec4(color, opacity + 0.1 * fresnel);
    }`,
};
